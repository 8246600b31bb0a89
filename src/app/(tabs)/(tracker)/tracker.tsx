export { TrackerScreen as default } from '@/components/tracker/TrackerScreen';
