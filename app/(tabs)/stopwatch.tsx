export { StopwatchScreen as default } from '@/screens/StopwatchScreen';
