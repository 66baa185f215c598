import { defineMessages } from '../defineMessages';

export const units = defineMessages({
  en: {
    title: 'Units',
    length: 'Length',
    lengthHint: 'One square is always one metre.',
    temperature: 'Temperature',
    wind: 'Wind speed',
    clockHint: 'Times follow your phone’s 12- or 24-hour setting.',
    names: { m: 'Metres', ft: 'Feet' },
    symbols: { c: '°C', f: '°F', ms: 'm/s', kmh: 'km/h', mph: 'mph' },
    clock: {
      am: '%{time}\u00a0AM',
      pm: '%{time}\u00a0PM',
      amHour: '%{hour}am',
      pmHour: '%{hour}pm',
      both: '%{phoneTime} phone time (%{campTime} at camp)',
    },
    stay: {
      twoMonths: '%{start} – %{end}',
      twoYears: '%{start} %{startYear} – %{end} %{endYear}',
      withYear: '%{range} %{startYear}',
    },
    input: {
      range: 'Enter a length from %{min} to %{max}',
      ambiguous: '“%{text}” could mean %{decimal} or %{whole}. Type it without the comma.',
      offer: 'Use %{length}',
    },
  },
  'zh-TW': {
    title: '單位',
    length: '長度',
    lengthHint: '配置圖上的一格固定是 1 公尺。',
    temperature: '溫度',
    wind: '風速',
    clockHint: '時間會跟著手機的 12 或 24 小時制。',
    names: { m: '公尺', ft: '英尺' },
    symbols: { c: '°C', f: '°F', ms: 'm/s', kmh: 'km/h', mph: 'mph' },
    clock: {
      am: '上午%{time}',
      pm: '下午%{time}',
      // 上午12時 would not fit an hour mark or an axis.
      amHour: '%{hour}am',
      pmHour: '%{hour}pm',
      both: '手機時間 %{phoneTime}（營地 %{campTime}）',
    },
    stay: {
      twoMonths: '%{start}–%{end}',
      twoYears: '%{startYear}年%{start}–%{endYear}年%{end}',
      withYear: '%{startYear}年%{range}',
    },
    input: {
      range: '請輸入 %{min} 到 %{max} 的長度',
      ambiguous: '「%{text}」可能是 %{decimal} 或 %{whole}，請不要加逗號。',
      offer: '改成 %{length}',
    },
  },
});
