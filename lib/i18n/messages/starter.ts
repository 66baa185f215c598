import { defineMessages } from '../defineMessages';

export const starter = defineMessages({
  en: {
    open: 'Starter layouts',
    newOutlineHint: 'Each comes with its own outline. You can change everything afterwards.',
    ownOutlineHint: 'Your outline stays as you drew it.',
    tooLarge: 'Too big for your site. It needs about %{size}.',
    householdCount: 'Households',
    names: { solo: 'Solo', family: 'Family', group: 'Group' },
    descriptions: {
      solo: 'Small tent, tarp and a fire',
      family: 'Dome tent, hexa tarp, table and car',
      group: '%{householdCount} households around one big tarp',
    },
  },
  'zh-TW': {
    open: '配置範本',
    newOutlineHint: '範本已含營位範圍，套用後都能再修改。',
    ownOutlineHint: '你畫的營位範圍會保持不變。',
    tooLarge: '你的營位放不下，大約需要 %{size}。',
    householdCount: '家庭數',
    names: { solo: '單人露營', family: '家庭露營', group: '多家團露' },
    descriptions: {
      solo: '單人帳、天幕和焚火台',
      family: '圓頂帳、蝶形天幕、桌椅和車',
      group: '%{householdCount} 家共用一頂大天幕',
    },
  },
});
