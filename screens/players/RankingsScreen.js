import { Rankings } from '../../components/scores/Rankings';

export default function RankingsScreen() {
  return <Rankings />;
}
