export { TrackerFormScreen as default } from '@/components/tracker/TrackerFormScreen';
