import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { fontSizes } from './tokens';

const mergeClasses = extendTailwindMerge({
  extend: {
    theme: { spacing: ['gutter', 'card'], borderRadius: ['card', 'tile', 'field'] },
    classGroups: { 'font-size': [{ text: Object.keys(fontSizes) }] },
  },
});

/** Joins class names; of two that set the same property, the later one wins. */
export function cn(...classNames: ClassValue[]): string {
  return mergeClasses(clsx(classNames));
}
