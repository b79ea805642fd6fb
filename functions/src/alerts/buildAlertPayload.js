import { getDisplayDistance } from '@setward/domain/distanceFormat';
import { createTranslator } from '../core/createTranslator.js';

// A push that is delivered later than this no longer describes where the user is.
const PUSH_TTL_SECONDS = 3600;

const translate = createTranslator({
  en: {
    withShow: '{{show}} was filmed {{distance}} from you.',
    withoutShow: 'This filming location is {{distance}} from you.',
  },
  es: {
    withShow: '{{show}} se rodó a {{distance}} de ti.',
    withoutShow: 'Este lugar de rodaje está a {{distance}} de ti.',
  },
  fr: {
    withShow: '{{show}}\u00a0: un lieu de tournage à {{distance}} de vous.',
    withoutShow: 'Ce lieu de tournage est à {{distance}} de vous.',
  },
  pt: {
    withShow: '{{show}} teve cenas gravadas a {{distance}} de você.',
    withoutShow: 'Este local de filmagem fica a {{distance}} de você.',
  },
  'zh-Hans': {
    withShow: '《{{show}}》的取景地距你{{distance}}。',
    withoutShow: '这个取景地距你{{distance}}。',
  },
  ja: {
    withShow: '『{{show}}』のロケ地まで{{distance}}です。',
    withoutShow: 'このロケ地まで{{distance}}です。',
  },
});

/** Returns the payload of `PushGateway.send` that announces `pin`. */
export function buildAlertPayload({ pin, distanceMeters, locale, unitSystem }) {
  const { value, unit } = getDisplayDistance(distanceMeters, unitSystem);
  const distance = new Intl.NumberFormat(locale, { style: 'unit', unit }).format(value);
  const [show] = pin.show_titles;
  return {
    title: pin.name,
    message: translate(locale, show ? 'withShow' : 'withoutShow', { show, distance }),
    data: { locationId: pin.id },
    ttlSeconds: PUSH_TTL_SECONDS,
  };
}
