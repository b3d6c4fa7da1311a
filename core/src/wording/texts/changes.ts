import { defineTexts } from './define';

export const changes = defineTexts({
  en: {
    title: 'Changed since it was returned',
    sinceApproval: 'Changed since you approved it',
    sinceOwnReturn: 'Changed since you returned it',
    none: 'Resubmitted without changes.',
    added: 'Added',
    removed: 'Removed',
    empty: '(empty)',
    fromTo: '%{field} changed from %{before} to %{after}',
    otherTrip: 'Another trip',
  },
  zh: {
    title: '退回后的修改',
    sinceApproval: '您同意后的修改',
    sinceOwnReturn: '您退回后的修改',
    none: '重新提交时未作修改。',
    added: '新增',
    removed: '已删除',
    empty: '（空）',
    fromTo: '%{field}由 %{before} 改为 %{after}',
    otherTrip: '其他出差',
  },
});
