import { defineMessages } from '../defineMessages';

export const editor = defineMessages({
  en: {
    canvas: 'Plan canvas',
    tapPointHint: 'Use the actions to choose a spot, starting from the middle of the site.',
    canvasHint:
      'To pick and move items without dragging, choose Select, then Check layout. To shape the site, choose Outline, draw a rectangle, then list the corners.',
    redo: 'Redo',
    openOutlineDetail: 'It is left out until you finish it in Outline mode.',
    north: { action: 'Set north' },
    fit: 'Fit the plan to the screen',
    modes: { label: 'Mode', outline: 'Outline', place: 'Place', select: 'Select' },
    toolbar: { sun: 'Sun', weather: 'Weather', saveToDiary: 'Save to Diary' },
    sheet: { expand: 'Enlarge the panel', shrink: 'Shrink the panel', close: 'Close the panel' },
    edgeLength: { title: 'Length of this edge', label: 'Length' },
    overlapNote: 'Overlapping',
    rejection: {
      edgesCross: 'Edges cross',
      tooFewVertices: 'An outline needs at least %{min} corners.',
      tooManyVertices: 'An outline can have up to %{max} corners.',
      zeroArea: 'The corners are all in one line.',
      outOfRange: 'That corner is too far from the middle of the plan.',
      planFull: 'This plan is full',
      tooManyItems: 'It holds up to %{max} items. Delete one to add another.',
    },
  },
  'zh-TW': {
    canvas: '配置圖畫布',
    tapPointHint: '可用動作選擇位置，從營位中央開始。',
    canvasHint:
      '不用拖曳也能選取和移動物件：先選「選取」，再開啟「檢查配置」。要調整營位形狀：先選「範圍」，畫出長方形，再選「列出頂點」。',
    redo: '重做',
    openOutlineDetail: '到「範圍」把它畫完之前，不會包含營位範圍。',
    north: { action: '設定北方' },
    fit: '顯示整張配置圖',
    modes: { label: '模式', outline: '範圍', place: '擺放', select: '選取' },
    toolbar: { sun: '日照', weather: '天氣', saveToDiary: '存入日記' },
    sheet: { expand: '展開面板', shrink: '縮小面板', close: '關閉面板' },
    edgeLength: { title: '這一邊的長度', label: '長度' },
    overlapNote: '物件重疊',
    rejection: {
      edgesCross: '邊線交叉了',
      tooFewVertices: '營位範圍至少要有 %{min} 個頂點。',
      tooManyVertices: '營位範圍最多 %{max} 個頂點。',
      zeroArea: '頂點都在同一條直線上，圍不出範圍。',
      outOfRange: '這個頂點離配置圖中心太遠了。',
      planFull: '這張配置圖已經放滿了',
      tooManyItems: '最多可放 %{max} 個物件，請先刪除一個再新增。',
    },
  },
});
