import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@setward/domain/schemas/signIn';
import escape from 'lodash/escape.js';
import mapValues from 'lodash/mapValues.js';
import { createTranslator } from '../core/createTranslator.js';
import { SIGN_IN_MAIL_MESSAGES } from './signInMailMessages.js';

const translate = createTranslator(SIGN_IN_MAIL_MESSAGES);

function renderText({ heading, intro, link, codeIntro, code, expiry, footer }) {
  return [heading, intro, link, codeIntro, code, expiry, footer].join('\n\n');
}

// Mail clients support only tables and inline styles. Every value of `content` is already escaped.
function renderHtml(content) {
  return `<!doctype html>
<html lang="${content.locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${content.subject}</title>
</head>
<body style="margin:0;background:#101014">
<table role="presentation" width="100%" bgcolor="#101014"><tr><td align="center" style="padding:24px 12px">
  <table role="presentation" width="100%" cellspacing="0" style="max-width:460px;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif;color:#DADAE2">
    <tr><td bgcolor="#2B1B5A" style="padding:28px;border-radius:16px 16px 0 0;background-image:linear-gradient(165deg,#2B1B5A 20%,#B8456B);font-family:Georgia,serif;color:#FFFFFF">
      <div style="font-size:20px">Setward</div>
      <h1 style="margin:44px 0 0;font-size:30px;line-height:1.2;font-weight:normal">${content.heading}</h1>
    </td></tr>
    <tr><td bgcolor="#1A1C22" style="padding:28px;border-radius:0 0 16px 16px;word-break:break-word">
      <p style="margin:0 0 20px">${content.intro}</p>
      <a href="${content.link}" style="display:block;padding:14px;border-radius:12px;background:#2563EB;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${content.button}</a>
      <p style="margin:28px 0 12px">${content.codeIntro}</p>
      <div style="padding:14px;border:1px solid #3A3E4B;border-radius:12px;background:#101014;color:#FFFFFF;font:600 26px Menlo,Consolas,monospace;letter-spacing:6px;text-align:center">${content.code}</div>
      <p style="margin:16px 0 0;font-size:14px;color:#A8A8B3">${content.expiry}</p>
    </td></tr>
    <tr><td style="padding:20px 28px;font-size:13px;color:#A8A8B3">${content.footer}</td></tr>
  </table>
</td></tr></table>
</body>
</html>`;
}

export function buildSignInMail({ email, locale, code, link }) {
  const values = { email, code, minutes: SIGN_IN_CODE_LIFETIME_MINUTES };
  const content = {
    ...mapValues(SIGN_IN_MAIL_MESSAGES.en, (message, key) => translate(locale, key, values)),
    locale,
    code,
    link,
  };
  return {
    to: email,
    subject: content.subject,
    text: renderText(content),
    html: renderHtml(mapValues(content, escape)),
  };
}
