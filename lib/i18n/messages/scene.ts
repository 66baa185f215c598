import { defineMessages } from '../defineMessages';

export const scene = defineMessages({
  en: {
    northArrow: 'North arrow',
    scaleBar: 'Scale bar, %{length}',
    sunMarker: 'Sunlight from the %{sunDirection}, shadows pointing %{shadowDirection}',
    windMarker: 'Wind arrow pointing %{direction}. %{wind}',
  },
  'zh-TW': {
    northArrow: '指北針',
    scaleBar: '比例尺，%{length}',
    sunMarker: '陽光來自%{sunDirection}方，影子朝%{shadowDirection}方',
    windMarker: '風向箭頭指向%{direction}方。%{wind}',
  },
});
