export { SeriesScreen as default } from '@/components/playoffs/SeriesScreen';
