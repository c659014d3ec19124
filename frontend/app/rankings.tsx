export { RankingsScreen as default } from '@/features/compare/RankingsScreen';
