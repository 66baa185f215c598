import { defineMessages } from '../defineMessages';

export const tutorial = defineMessages({
  en: {
    skip: 'Skip',
    next: 'Next',
    position: 'Card %{cardNumber} of %{cardCount}',
    outline: {
      title: 'Draw your site',
      text: 'Tap each corner, then the first one again to close it. One square is one metre.',
    },
    gear: {
      title: 'Place your gear',
      text: 'Add tents, tarps and trees at their real size. Drag and turn them until everything fits.',
    },
    sun: {
      title: 'Check sun and wind',
      text: 'Watch the shade move through the day, and face your tarp the right way for the wind.',
    },
    share: {
      title: 'Share with your group',
      text: 'Send the finished plan to LINE or any chat, so everyone knows where to pitch.',
      reply: 'Looks great. See you there!',
    },
  },
  'zh-TW': {
    skip: '略過',
    next: '下一步',
    position: '第 %{cardNumber} 張，共 %{cardCount} 張',
    outline: {
      title: '畫出你的營位',
      text: '依序點出每個角，再點回第一個點就完成。一格就是一公尺。',
    },
    gear: {
      title: '擺上裝備',
      text: '帳篷、天幕和樹都是實際尺寸。拖一拖、轉一轉，找出最好的擺法。',
    },
    sun: {
      title: '看日照和風向',
      text: '看樹蔭一整天怎麼移動、避開西曬，再依風向決定天幕的方向。',
    },
    share: {
      title: '分享給露友',
      text: '把配置圖傳到 LINE 或其他群組，大家一到就知道要搭在哪裡。',
      reply: '排得真好，營地見！',
    },
  },
});
