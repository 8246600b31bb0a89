export { UpdatesScreen as default } from '@/components/updates/UpdatesScreen';
