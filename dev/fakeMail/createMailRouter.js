import { buildShareUrl } from '@setward/domain/appLinks';
import express from 'express';
import { createSmtpServer } from './createSmtpServer.js';

/** Starts the SMTP server and serves its inbox. A message's `appPath` is the target of its link. */
export function createMailRouter({ host, ports, appUrl, functionsUrl }) {
  const linkPrefix = `${buildShareUrl(functionsUrl, 'sign-in')}#`;
  const appPathPrefix = 'sign-in?';
  const messages = [];

  function addMessage(message) {
    const link = message.text?.split(/\s+/).find((word) => word.startsWith(linkPrefix));
    messages.push({
      ...message,
      id: messages.length,
      appPath: link?.replace(linkPrefix, appPathPrefix),
    });
  }

  createSmtpServer(addMessage).on('error', console.error).listen(ports.smtp, host);

  return express
    .Router()
    .get('/messages', ({ query }, response) => {
      response.json(messages.filter(({ to }) => !query.to || to === query.to).reverse());
    })
    .get('/messages/:id', ({ params }, response, next) => {
      const html = messages[params.id]?.html;
      // A desktop browser cannot open the app's URL scheme, so the link goes to the browser build.
      return html
        ? response.send(html.replaceAll(linkPrefix, `${appUrl}/${appPathPrefix}`))
        : next();
    });
}
