import { defineMessages } from '../defineMessages';

export const palette = defineMessages({
  en: {
    title: 'What to place',
    groups: {
      tents: 'Tents',
      tarps: 'Tarps',
      living: 'Living',
      cars: 'Cars',
      site: 'Site',
      gear: 'My gear',
    },
    addGear: 'Add gear',
    addGearCaption: 'At its real size',
    treeRow: {
      title: 'Row of trees',
      caption: 'Along one side',
      side: 'Side of the site',
      sides: { top: 'Top', right: 'Right', bottom: 'Bottom', left: 'Left' },
      count: 'Number of trees',
      spacing: 'Distance between trunks',
      submit: 'Place trees',
    },
  },
  'zh-TW': {
    title: '要放什麼',
    groups: {
      tents: '帳篷',
      tarps: '天幕',
      living: '客廳',
      cars: '車輛',
      site: '場地',
      gear: '我的裝備',
    },
    addGear: '新增裝備',
    addGearCaption: '照實際尺寸擺放',
    treeRow: {
      title: '一排樹',
      caption: '沿著營位一側',
      side: '在營位的哪一側',
      sides: { top: '上方', right: '右側', bottom: '下方', left: '左側' },
      count: '幾棵樹',
      spacing: '樹幹間距',
      submit: '放上這排樹',
    },
  },
});
