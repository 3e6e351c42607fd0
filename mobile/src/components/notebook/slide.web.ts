import { timing } from '@/theme';
import { play } from '../ui/motion';

const SLIDE = play({ to: { transform: 'translateY(0px)' } }, timing.sink, { easing: 'ease-in-out' });

/** Eases a view to its place from `offset`. That is a plain style, so it applies in the very frame that moves the layout. */
export const slideFrom = (offset: number) => offset !== 0 && [{ transform: [{ translateY: offset }] }, SLIDE];
