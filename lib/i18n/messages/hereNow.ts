import { defineMessages } from '../defineMessages';

export const hereNow = defineMessages({
  en: {
    title: 'I’m here now',
    defaultName: 'Camp on %{date}',
    status: { near: 'Near %{placeName}', found: 'Location found', failed: 'No location' },
    size: { title: 'How big is your site?', hint: 'Roughly, width by depth as you face it.' },
    gear: {
      title: 'What did you bring?',
      hint: 'You can change everything afterwards.',
      usual: 'My usual gear',
    },
    north: {
      title: 'Point the phone into your site',
      hint: 'Stand at its edge and hold the phone flat. This sets north.',
      confirm: 'Set north and arrange',
      holdStill: 'Hold still…',
      skip: 'Go on without north',
      goOn: 'Arrange anyway',
      arranging: 'Arranging your camp…',
    },
    noPosition: {
      title: 'Your location isn’t available',
      message:
        'Location access is off, or there is no signal here. Your camp can still be arranged, without sun, wind or north. You can add them afterwards.',
    },
    missing: {
      position: 'No location, so north is a guess.',
      north: 'North is a guess: tap N to set it.',
      forecast: 'Arranged without a forecast.',
      daylight: 'It’s dark: Sun opens at nearest daylight.',
    },
    omitted: 'Left out, no room: %{names}.',
    summary: {
      subjects: { tarp: 'Tarp', tent: 'Tent' },
      origins: { table: 'the table', tent: 'the tent' },
      over: '%{shelter} over %{item}',
      offset: '%{shelter} %{distance} %{direction} of %{item}',
      edges: { tarp: 'low edge %{direction}', tent: 'door %{direction}' },
      shadedUntil: 'shaded until %{end}',
      shadedBetween: 'shaded from %{start} to %{end}',
      sunset: 'sunset',
      separator: ', ',
    },
  },
  'zh-TW': {
    title: '我到營地了',
    defaultName: '%{date}的露營',
    status: { near: '%{placeName}附近', found: '已取得位置', failed: '無法定位' },
    size: { title: '你的營位多大？', hint: '面向營位，選最接近的寬度和深度。' },
    gear: { title: '你帶了哪些裝備？', hint: '之後都能再修改。', usual: '我常用的裝備' },
    north: {
      title: '把手機指向營位裡面',
      hint: '站在營位邊，手機平放，定出北方。',
      confirm: '設定北方並排好營位',
      holdStill: '請保持不動…',
      skip: '不設北方，繼續',
      goOn: '繼續排營位',
      arranging: '正在排營位…',
    },
    noPosition: {
      title: '無法取得你的位置',
      message:
        '定位權限未開啟，或這裡收不到訊號。仍然可以排營位，只是不考慮日照、風向和北方，之後可以再補上。',
    },
    missing: {
      position: '無法定位，北方只是假設。',
      north: '北方只是假設，點 N 可設定。',
      forecast: '排營位時沒有天氣預報。',
      daylight: '現在天黑，先顯示最接近的白天。',
    },
    omitted: '放不下，已略過：%{names}。',
    summary: {
      subjects: { tarp: '天幕', tent: '帳篷' },
      origins: { table: '桌子', tent: '帳篷' },
      over: '%{shelter}搭在%{item}上方',
      offset: '%{shelter}在%{item}%{direction} %{distance}',
      edges: { tarp: '低的一側朝%{direction}', tent: '門朝%{direction}' },
      shadedUntil: '遮蔭到 %{end}',
      shadedBetween: '%{start} 到 %{end} 有遮蔭',
      sunset: '日落',
      separator: '，',
    },
  },
});
