export const plannerMessages = {
  en: {
    titles: ['{{area}}, Scene by Scene', 'Lights, Camera, {{area}}', '{{area}} on the Big Screen'],
    showTitle: 'On the Trail of {{show}}',
    scene: '{{title}}: {{scene}}',
    notes: [
      '{{show}} was filmed right here. {{tip}}',
      'You may know this spot from {{show}}. {{tip}}',
      'Step into {{show}}. {{tip}}',
    ],
    tips: {
      angle: 'Bring a still and look for the camera’s angle.',
      inside: 'Check the opening hours if you want to go in.',
      rest: 'A good place for a break between takes.',
      stroll: 'Leave time to wander beyond the frame.',
      view: 'The wide shot is best in low sun.',
    },
  },
  es: {
    titles: [
      '{{area}}, escena a escena',
      'Luces, cámara, {{area}}',
      '{{area}} en la gran pantalla',
    ],
    showTitle: 'Tras los pasos de {{show}}',
    notes: [
      'Aquí se rodó {{show}}. {{tip}}',
      'Quizá te suene de {{show}}. {{tip}}',
      'Entra en el mundo de {{show}}. {{tip}}',
    ],
    tips: {
      angle: 'Lleva un fotograma y busca el ángulo de la cámara.',
      inside: 'Consulta el horario si quieres entrar.',
      rest: 'Un buen sitio para descansar entre tomas.',
      stroll: 'Reserva un rato para pasear fuera de plano.',
      view: 'El plano general luce más con el sol bajo.',
    },
  },
  fr: {
    titles: [
      '{{area}}, scène après scène',
      '{{area}}, silence, on tourne',
      '{{area}} sur grand écran',
    ],
    showTitle: '{{show}}, côté décors',
    notes: [
      '{{show}} a posé ses caméras ici. {{tip}}',
      'Un décor aperçu dans {{show}}. {{tip}}',
      'Plongez dans {{show}}. {{tip}}',
    ],
    tips: {
      angle: 'Emportez une image et retrouvez l’angle de la caméra.',
      inside: 'Vérifiez les horaires si vous voulez entrer.',
      rest: 'Idéal pour une pause entre deux prises.',
      stroll: 'Prenez le temps de flâner hors champ.',
      view: 'Le plan large est plus beau en lumière rasante.',
    },
  },
  pt: {
    titles: ['{{area}}, cena a cena', 'Luz, câmera, {{area}}', '{{area}} na tela grande'],
    showTitle: 'Nos passos de {{show}}',
    notes: [
      '{{show}} teve cenas gravadas aqui. {{tip}}',
      'Você talvez conheça este lugar de {{show}}. {{tip}}',
      'Entre no mundo de {{show}}. {{tip}}',
    ],
    tips: {
      angle: 'Leve uma imagem da cena e procure o ângulo da câmera.',
      inside: 'Confira o horário se quiser entrar.',
      rest: 'Um bom lugar para uma pausa entre as tomadas.',
      stroll: 'Reserve um tempo para passear fora do quadro.',
      view: 'O plano aberto fica melhor com o sol baixo.',
    },
  },
  'zh-Hans': {
    titles: ['一幕一幕游{{area}}', '{{area}}光影之旅', '大银幕上的{{area}}'],
    showTitle: '追寻《{{show}}》的足迹',
    notes: [
      '《{{show}}》曾在这里取景。{{tip}}',
      '你也许在《{{show}}》里见过这里。{{tip}}',
      '走进《{{show}}》的世界。{{tip}}',
    ],
    tips: {
      angle: '带上剧照，找找当时的机位。',
      inside: '想入内参观，请先查看开放时间。',
      rest: '很适合在途中歇歇脚。',
      stroll: '留点时间，逛逛镜头之外的角落。',
      view: '斜阳下的全景最美。',
    },
  },
  ja: {
    titles: ['名場面でめぐる{{area}}', '{{area}}ロケ地紀行', 'スクリーンの中の{{area}}'],
    showTitle: '『{{show}}』の足跡をたどる',
    notes: [
      '『{{show}}』はここで撮影されました。{{tip}}',
      '『{{show}}』で見覚えがあるかもしれません。{{tip}}',
      '『{{show}}』の世界へ。{{tip}}',
    ],
    tips: {
      angle: '場面写真を片手に、同じアングルを探してみましょう。',
      inside: '中に入るなら、開いている時間を確認しておきましょう。',
      rest: 'ひと休みにぴったりの場所です。',
      stroll: '画面の外まで散策する時間をとりましょう。',
      view: '日が傾くころの眺めが格別です。',
    },
  },
};
