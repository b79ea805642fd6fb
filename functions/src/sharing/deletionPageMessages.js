export const DELETION_PAGE_MESSAGES = {
  en: {
    title: 'Delete your Setward account',
    summary: 'Deleting your account permanently removes:',
    items: {
      profile: 'Your profile, follows and settings',
      posts: 'Your posts and photos',
      saved: 'Your favorites and watchlist',
      plans: 'Your routes, journeys and alert history',
    },
    steps: 'In the app, sign in and go to Me › Settings › Delete account.',
    contact:
      'No longer have the app? Ask us to delete your account by writing from its email address to:',
    subscription:
      'Deleting your account doesn’t cancel your subscription. Your app store keeps billing you until you cancel it there.',
    retention:
      'Removal from our servers usually takes a minute, and never more than 30 days. Your account ID stays in a deletion record for 28 more days, and in server logs until they expire.',
  },
  es: {
    title: 'Elimina tu cuenta de Setward',
    summary: 'Al eliminar tu cuenta se borran para siempre:',
    items: {
      profile: 'Tu perfil, tus seguimientos y tus ajustes',
      posts: 'Tus publicaciones y fotos',
      saved: 'Tus favoritos y tu lista para ver',
      plans: 'Tus rutas, viajes e historial de alertas',
    },
    steps: 'En la app, inicia sesión y ve a Yo › Ajustes › Eliminar cuenta.',
    contact:
      '¿Ya no tienes la app? Pídenos que eliminemos tu cuenta escribiendo desde su dirección de correo a:',
    subscription:
      'Eliminar tu cuenta no cancela tu suscripción. Tu tienda de apps seguirá cobrándote hasta que la canceles allí.',
    retention:
      'El borrado en nuestros servidores suele tardar un minuto, y nunca más de 30 días. El identificador de tu cuenta se conserva 28 días más en un registro de eliminación, y en los registros del servidor hasta que caducan.',
  },
  fr: {
    title: 'Supprimer votre compte Setward',
    summary: 'La suppression de votre compte efface définitivement\u00A0:',
    items: {
      profile: 'Votre profil, vos suivis et vos réglages',
      posts: 'Vos publications et vos photos',
      saved: 'Vos favoris et votre liste à voir',
      plans: 'Vos itinéraires, voyages et alertes reçues',
    },
    steps: 'Dans l’application, connectez-vous et ouvrez Moi › Réglages › Supprimer le compte.',
    contact:
      'Vous n’avez plus l’application\u00A0? Demandez la suppression en écrivant, depuis l’adresse e-mail de votre compte, à\u00A0:',
    subscription:
      'Supprimer votre compte ne résilie pas votre abonnement. Votre boutique d’apps vous facturera tant que vous ne l’y aurez pas résilié.',
    retention:
      'Sur nos serveurs, la suppression prend en général une minute, et jamais plus de 30 jours. L’identifiant du compte reste 28 jours de plus dans un registre des suppressions, et dans les journaux du serveur jusqu’à leur expiration.',
  },
  pt: {
    title: 'Exclua sua conta do Setward',
    summary: 'Excluir sua conta apaga para sempre:',
    items: {
      profile: 'Seu perfil, quem você segue e suas configurações',
      posts: 'Suas publicações e fotos',
      saved: 'Seus favoritos e sua lista para assistir',
      plans: 'Suas rotas, viagens e histórico de alertas',
    },
    steps: 'No app, entre na sua conta e acesse Eu › Configurações › Excluir conta.',
    contact: 'Não tem mais o app? Peça a exclusão escrevendo, do e-mail da sua conta, para:',
    subscription:
      'Excluir a conta não cancela sua assinatura. A loja de apps continua cobrando até você cancelar por lá.',
    retention:
      'Nos nossos servidores, a remoção costuma levar um minuto, e nunca mais de 30 dias. O identificador da conta fica por mais 28 dias em um registro de exclusão, e nos logs do servidor até eles expirarem.',
  },
  'zh-Hans': {
    title: '删除你的 Setward 账户',
    summary: '删除账户将永久清除：',
    items: {
      profile: '个人资料、关注和设置',
      posts: '帖子和照片',
      saved: '收藏和想看清单',
      plans: '路线、旅程和提醒记录',
    },
    steps: '在应用中登录，然后前往“我的 › 设置 › 删除账户”。',
    contact: '已卸载应用？请使用账户的邮箱发邮件至以下地址，申请删除账户：',
    subscription: '删除账户不会取消订阅。在应用商店取消之前，你仍会被扣费。',
    retention:
      '服务器上的数据通常在一分钟内删除，最长不超过 30 天。账户 ID 会在删除记录中再保留 28 天，并在服务器日志中保留至日志到期。',
  },
  ja: {
    title: 'Setwardアカウントの削除',
    summary: 'アカウントを削除すると、次のデータが完全に消去されます。',
    items: {
      profile: 'プロフィール、フォロー、設定',
      posts: '投稿と写真',
      saved: 'お気に入りとウォッチリスト',
      plans: 'ルート、旅程、アラート履歴',
    },
    steps: 'アプリにログインし、「マイページ › 設定 › アカウントの削除」を開いてください。',
    contact:
      'アプリをお持ちでない場合は、アカウントのメールアドレスから次の宛先に削除をご依頼ください。',
    subscription:
      'アカウントを削除してもサブスクリプションは解約されません。ストアで解約するまで請求が続きます。',
    retention:
      'サーバーからの削除は通常1分ほどで、遅くとも30日以内に完了します。アカウントIDは削除記録にその後28日間、サーバーログには保存期間が終わるまで残ります。',
  },
};
