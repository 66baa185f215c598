import { defineMessages } from '../defineMessages';

export const backup = defineMessages({ en: {}, 'zh-TW': {} });
