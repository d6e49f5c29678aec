export { PrescriptionReviewScreen as default } from '@/features/stock/import/prescriptions/PrescriptionReviewScreen';
