export const CATEGORY_NAMES = {
  sales: { zh: '销售', en: 'Sales' },
  warehouse: { zh: '仓储', en: 'Warehouse' },
  customer_service: { zh: '客服', en: 'Customer service' },
  courier: { zh: '快递配送', en: 'Courier' },
  hotel: { zh: '酒店', en: 'Hotel' },
  beauty: { zh: '美容顾问', en: 'Beauty adviser' },
  fitness: { zh: '健身教练', en: 'Fitness coach' },
  mechanical_engineer: { zh: '机械工程师', en: 'Mechanical engineer' },
  skilled_worker: { zh: '技工', en: 'Skilled worker' },
  general_worker: { zh: '普工', en: 'General worker' },
  housekeeping: { zh: '家政保洁', en: 'Housekeeping' },
  security: { zh: '保安', en: 'Security' },
};
export const CATEGORIES = Object.keys(CATEGORY_NAMES);

export const TAG_NAMES = {
  meals: { zh: '包吃', en: 'Meals' },
  housing: { zh: '包住', en: 'Housing' },
  social_insurance: { zh: '社保', en: 'Social insurance' },
  housing_fund: { zh: '公积金', en: 'Housing fund' },
  five_day_week: { zh: '做五休二', en: '5-day week' },
  shuttle: { zh: '免费班车', en: 'Shuttle' },
  no_experience: { zh: '无需经验', en: 'No experience needed' },
  daily_pay: { zh: '日结', en: 'Daily pay' },
};
export const TAGS = Object.keys(TAG_NAMES);

export const PAY_UNITS = ['month', 'day', 'hour'];
export const ROLES = ['seeker', 'employer', 'reviewer'];
export const REPORT_REASONS = ['fake', 'fee_charged', 'agency', 'other'];
export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'];
