export { SubjectScreen as default } from '@/features/subject/subject-screen';
