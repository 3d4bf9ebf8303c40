import { LinearGradient } from 'expo-linear-gradient';

const START = { x: 0, y: 0 };
const DIAGONAL_END = { x: 1, y: 1 };
const VERTICAL_END = { x: 0, y: 1 };

/** `colors` is an entry of `gradients`. It runs diagonally unless `vertical`. */
export function Gradient({ vertical = false, ...props }) {
  return <LinearGradient start={START} end={vertical ? VERTICAL_END : DIAGONAL_END} {...props} />;
}
