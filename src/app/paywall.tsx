export { PaywallScreen as default } from '@/components/premium/PaywallScreen';
