import mapValues from 'lodash/mapValues';
import en from './translations/en.json';
import es from './translations/es.json';
import fr from './translations/fr.json';
import ja from './translations/ja.json';
import pt from './translations/pt.json';
import zhHans from './translations/zh-Hans.json';

export const resources = mapValues({ en, es, fr, pt, 'zh-Hans': zhHans, ja }, (translation) => ({
  translation,
}));
