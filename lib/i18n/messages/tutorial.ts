import { defineMessages } from '../defineMessages';

export const tutorial = defineMessages({
  en: {
    skip: 'Skip',
    next: 'Next',
    position: 'Card %{cardNumber} of %{cardCount}',
    outline: {
      title: 'Draw your site',
      text: 'Tap each corner, type the size, or trace the campground’s map. One square is one metre.',
    },
    gear: {
      title: 'Place your gear',
      text: 'Add tents, tarps and trees at their real size. Drag them into place, or tap Arrange my camp.',
    },
    sun: {
      title: 'Check sun and wind',
      text: 'See when trees and ridges shade each tent, and turn your tarp for the wind of your stay.',
    },
    share: {
      title: 'Share with your group',
      text: 'Send the plan to LINE or any chat, so each household knows where to pitch and what to bring.',
      reply: 'Looks great. See you there!',
    },
  },
  'zh-TW': {
    skip: '略過',
    next: '下一步',
    position: '第 %{cardNumber} 張，共 %{cardCount} 張',
    outline: {
      title: '畫出你的營位',
      text: '點出頂點、輸入尺寸，或照著營地平面圖描。一格就是一公尺。',
    },
    gear: {
      title: '擺上裝備',
      text: '帳篷、天幕和樹都是實際尺寸。自己拖到定位，或點「幫我排營位」。',
    },
    sun: {
      title: '看日照和風向',
      text: '看樹和稜線何時替帳篷遮蔭、避開西曬，再依風向轉天幕。',
    },
    share: {
      title: '分享給露友',
      text: '把配置圖傳到 LINE 或其他群組，每一家都知道搭在哪裡、要帶什麼。',
      reply: '排得真好，營地見！',
    },
  },
});
