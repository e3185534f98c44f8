export { SavedScoreScreen as default } from '@/features/scores/saved-score-screen';
