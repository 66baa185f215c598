import { defineMessages } from '../defineMessages';

export const checklist = defineMessages({ en: {}, 'zh-TW': {} });
