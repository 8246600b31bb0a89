export { StandingsScreen as default } from '@/components/standings/StandingsScreen';
