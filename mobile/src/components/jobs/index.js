export { BenefitTags } from './BenefitTags';
export { CompanyAvatar } from './CompanyAvatar';
export { JobRow } from './JobRow';
export { JobStatePill } from './JobStatePill';
export { JobTerms } from './JobTerms';
export { PayText } from './PayText';
export { useJobChanges } from './useJobChanges';
export { useVocabulary } from './useVocabulary';
