export { ILLUSTRATION, type Tints, WHITE } from './colors';
export { shadow } from './shadows';
export { radius, size, space } from './spacing';
export { useTextScale } from './textScale';
export { timing } from './timing';
export { type TextVariant, type } from './typography';
