import { defineTexts } from './define';

export const reductions = defineTexts({
  en: {
    claimed: 'Claimed',
    approved: 'Approved amount',
    afterReductions: 'After reductions',
    reducedFrom: 'Reduced from %{amount}',
    reducedTo: 'Reduced to %{amount}',
    made: 'Expense %{line} reduced from %{claimed} to %{amount}: %{reason}',
  },
  zh: {
    claimed: '申报金额',
    approved: '核准金额',
    afterReductions: '核减后金额',
    reducedFrom: '已核减，原 %{amount}',
    reducedTo: '核减为 %{amount}',
    made: '第 %{line} 笔由 %{claimed} 核减为 %{amount}：%{reason}',
  },
});
