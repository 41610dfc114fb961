import { useGetUnreadTotalQuery } from '@/store/chatApi';

export const useUnreadTotal = () => useGetUnreadTotalQuery().data?.total ?? 0;
