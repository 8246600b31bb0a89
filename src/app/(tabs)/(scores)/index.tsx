export { ScoresScreen as default } from '@/components/scores/ScoresScreen';
