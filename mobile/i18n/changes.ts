import { defineTexts } from './texts';

export const changes = defineTexts({
  en: {
    title: 'Changed since it was returned',
    none: 'Resubmitted without changes.',
    added: 'Added',
    removed: 'Removed',
    empty: '(empty)',
    fromTo: '%{field} changed from %{before} to %{after}',
    files: { one: '%{count} file', other: '%{count} files' },
    replaced: '%{value} (replaced)',
    otherTrip: 'Another trip',
  },
  zh: {
    title: '退回后的修改',
    none: '重新提交时未作修改。',
    added: '新增',
    removed: '已删除',
    empty: '（空）',
    fromTo: '%{field}由 %{before} 改为 %{after}',
    files: '%{count} 个文件',
    replaced: '%{value}（已更换）',
    otherTrip: '其他出差',
  },
});
