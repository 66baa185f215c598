import { defineMessages } from '../defineMessages';

export const share = defineMessages({ en: {}, 'zh-TW': {} });
