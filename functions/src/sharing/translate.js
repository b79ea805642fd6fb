import { createTranslator } from '../core/createTranslator.js';

export const translate = createTranslator({
  en: {
    open: 'Open in Setward',
    installHint: 'The button works on a phone that has the Setward app.',
    tagline: 'Find the real places behind films and series.',
    filmedHere: 'Filmed here: {{titles}}',
    otherShows: '{{total, number}} more',
    locationCount_one: 'Explore {{count, number}} filming location',
    locationCount_other: 'Explore {{count, number}} filming locations',
    photoCredit: 'Photo: {{credit}}',
    tmdbCredit: 'Details from TMDB',
    mediaType: {
      movie: 'Movie',
      tv: 'Series',
      other: 'Production',
    },
    signIn: {
      title: 'Finish signing in',
      summary: 'Tap the button on your phone and Setward signs you in.',
      body: 'Reading this on another device? Type the code from the email into the app instead.',
    },
    readFailure: {
      title: 'Shared with you',
      summary: 'We can’t show a preview right now, but the link still opens in the app.',
    },
    notFound: {
      title: 'No longer available',
      summary:
        'This link is incomplete, or its page has been removed. There is plenty more on the map.',
    },
  },
  es: {
    open: 'Abrir en Setward',
    installHint: 'El botón funciona en un teléfono con la app de Setward.',
    tagline: 'Descubre los lugares reales de películas y series.',
    filmedHere: 'Rodado aquí: {{titles}}',
    otherShows: '{{total, number}} más',
    locationCount_one: 'Explora {{count, number}} lugar de rodaje',
    locationCount_many: 'Explora {{count, number}} lugares de rodaje',
    locationCount_other: 'Explora {{count, number}} lugares de rodaje',
    photoCredit: 'Foto: {{credit}}',
    tmdbCredit: 'Datos de TMDB',
    mediaType: {
      movie: 'Película',
      tv: 'Serie',
      other: 'Producción',
    },
    signIn: {
      title: 'Termina de iniciar sesión',
      summary: 'Toca el botón en tu teléfono y Setward iniciará tu sesión.',
      body: '¿Lo estás leyendo en otro dispositivo? Escribe en la app el código del correo.',
    },
    readFailure: {
      title: 'Compartido contigo',
      summary:
        'Ahora no podemos mostrar la vista previa, pero el enlace se abre igualmente en la app.',
    },
    notFound: {
      title: 'Ya no está disponible',
      summary: 'El enlace está incompleto o su página se ha retirado. Hay mucho más en el mapa.',
    },
  },
  fr: {
    open: 'Ouvrir dans Setward',
    installHint: 'Le bouton fonctionne sur un téléphone où l’application Setward est installée.',
    tagline: 'Découvrez les vrais lieux des films et des séries.',
    filmedHere: 'Tourné ici : {{titles}}',
    otherShows: '{{total, number}} de plus',
    locationCount_one: 'Explorez {{count, number}} lieu de tournage',
    locationCount_many: 'Explorez {{count, number}} lieux de tournage',
    locationCount_other: 'Explorez {{count, number}} lieux de tournage',
    photoCredit: 'Photo : {{credit}}',
    tmdbCredit: 'Informations fournies par TMDB',
    mediaType: {
      movie: 'Film',
      tv: 'Série',
      other: 'Production',
    },
    signIn: {
      title: 'Terminez votre connexion',
      summary: 'Touchez le bouton sur votre téléphone et Setward vous connecte.',
      body: 'Vous lisez ceci sur un autre appareil ? Saisissez dans l’application le code reçu par e-mail.',
    },
    readFailure: {
      title: 'Partagé avec vous',
      summary:
        'L’aperçu est indisponible pour le moment, mais le lien s’ouvre quand même dans l’application.',
    },
    notFound: {
      title: 'N’est plus disponible',
      summary:
        'Ce lien est incomplet ou sa page a été retirée. La carte vous réserve bien d’autres lieux.',
    },
  },
  pt: {
    open: 'Abrir no Setward',
    installHint: 'O botão funciona em um celular com o app Setward.',
    tagline: 'Descubra os lugares reais de filmes e séries.',
    filmedHere: 'Filmado aqui: {{titles}}',
    otherShows: 'mais {{total, number}}',
    locationCount_one: 'Explore {{count, number}} local de filmagem',
    locationCount_many: 'Explore {{count, number}} locais de filmagem',
    locationCount_other: 'Explore {{count, number}} locais de filmagem',
    photoCredit: 'Foto: {{credit}}',
    tmdbCredit: 'Dados do TMDB',
    mediaType: {
      movie: 'Filme',
      tv: 'Série',
      other: 'Produção',
    },
    signIn: {
      title: 'Conclua seu acesso',
      summary: 'Toque no botão no seu celular para entrar no Setward.',
      body: 'Está lendo em outro aparelho? Digite no app o código do e-mail.',
    },
    readFailure: {
      title: 'Compartilhado com você',
      summary: 'Não é possível mostrar a prévia agora, mas o link ainda abre no app.',
    },
    notFound: {
      title: 'Não está mais disponível',
      summary: 'O link está incompleto ou a página foi removida. Há muito mais no mapa.',
    },
  },
  'zh-Hans': {
    open: '在 Setward 中打开',
    installHint: '此按钮需在已安装 Setward 的手机上使用。',
    tagline: '探访电影和剧集背后的真实地点。',
    filmedHere: '在此取景：{{titles}}',
    otherShows: '另外 {{total, number}} 部',
    locationCount_other: '探索 {{count, number}} 个取景地',
    photoCredit: '图片：{{credit}}',
    tmdbCredit: '资料来自 TMDB',
    mediaType: {
      movie: '电影',
      tv: '剧集',
      other: '作品',
    },
    signIn: {
      title: '完成登录',
      summary: '在手机上点按按钮，即可登录 Setward。',
      body: '正在其他设备上查看？请在应用中输入邮件里的验证码。',
    },
    readFailure: {
      title: '与你分享',
      summary: '暂时无法显示预览，但仍可在应用中打开此链接。',
    },
    notFound: {
      title: '已不可用',
      summary: '链接不完整，或页面已被移除。地图上还有更多地点等你发现。',
    },
  },
  ja: {
    open: 'Setwardで開く',
    installHint: 'このボタンはSetwardアプリが入ったスマートフォンで使えます。',
    tagline: '映画やドラマのロケ地を見つけよう。',
    filmedHere: 'ここで撮影された作品：{{titles}}',
    otherShows: 'ほか{{total, number}}作品',
    locationCount_other: '{{count, number}}か所のロケ地をめぐる',
    photoCredit: '写真：{{credit}}',
    tmdbCredit: '作品情報：TMDB',
    mediaType: {
      movie: '映画',
      tv: 'ドラマ',
      other: '作品',
    },
    signIn: {
      title: 'ログインを完了する',
      summary: 'スマートフォンでボタンをタップすると、Setwardにログインします。',
      body: '別の端末でご覧の場合は、メールに記載のコードをアプリに入力してください。',
    },
    readFailure: {
      title: '共有されたページ',
      summary: '現在プレビューを表示できませんが、リンクはアプリで開けます。',
    },
    notFound: {
      title: '現在は利用できません',
      summary:
        'リンクが不完全か、ページが削除されています。マップでほかのロケ地を探してみましょう。',
    },
  },
});
