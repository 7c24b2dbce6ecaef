import { useState } from 'react';

const readScale = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** How much the user has enlarged text, for layouts that need to make room. */
export const useFontScale = (): number => useState(readScale)[0];
