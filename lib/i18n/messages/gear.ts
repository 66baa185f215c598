import { defineMessages } from '../defineMessages';

export const gear = defineMessages({ en: {}, 'zh-TW': {} });
