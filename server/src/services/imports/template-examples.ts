/** A company of four, which shows what each sheet's rows look like. */
import type { Language } from '@expense-approval/core/contracts/vocabulary';
import type { SheetName, Values } from './sheets';

type Cell = string | number | Record<Language, string>;
type Examples = { [Name in SheetName]?: Partial<Record<keyof Values<Name>, Cell>>[] };

const annualLeave = { en: 'Annual leave', zh: '年假' };

function person(
  code: string,
  en: string,
  zh: string,
  department: string,
  grade: string,
): Partial<Record<keyof Values<'employees'>, Cell>> {
  const email = `${en.toLowerCase().replace(' ', '.')}@example.com`;
  return { code, name: { en, zh }, email, department, grade, roles: 'employee|approver', active: 'yes' };
}

export function examplesFor(year: number): Examples {
  const payslip = { employee: 'E004', period: `${year}-01`, publishedAt: `${year}-02-05` };
  return {
    organisation: [
      {
        code: 'example',
        name: { en: 'Example Company', zh: '示例公司' },
        industry: { en: 'manufacturing', zh: '制造' },
        baseCurrency: 'CNY',
        timeZone: 'Asia/Shanghai',
      },
    ],
    departments: [
      { code: 'HQ', name: { en: 'Head office', zh: '总部' }, costCentre: 'CC-100', head: 'E001' },
      {
        code: 'SALES',
        name: { en: 'Sales', zh: '销售部' },
        parent: 'HQ',
        costCentre: 'CC-200',
        head: 'E002',
      },
    ],
    employees: [
      {
        ...person('E001', 'Wang Lei', '王磊', 'HQ', 'G2'),
        roles: 'employee|approver|analyst',
        approvesAs: 'executive',
      },
      { ...person('E002', 'Li Na', '李娜', 'SALES', 'G2'), manager: 'E001' },
      { ...person('E003', 'Zhang Min', '张敏', 'HQ', 'G1'), manager: 'E001', approvesAs: 'finance|hr' },
      { ...person('E004', 'Liu Yang', '刘洋', 'SALES', 'G1'), manager: 'E002', roles: 'employee' },
    ],
    cities: [
      { name: 'Beijing', nameZh: '北京', tier: 1 },
      { name: 'Chengdu', nameZh: '成都', tier: 2 },
      { name: 'Tokyo', nameZh: '东京', tier: 1 },
    ],
    standards: ['G1', 'G2'].flatMap((grade, rank) =>
      [1, 2, 3].flatMap((cityTier) => [
        { grade, cityTier, category: 'hotel', limitAmount: 600 + 100 * (rank - cityTier), unit: 'perNight' },
        { grade, cityTier, category: 'meal', limitAmount: 100, unit: 'perDay' },
        {
          grade,
          cityTier,
          category: 'transport',
          limitAmount: 3000,
          unit: 'perTrip',
          transportClass: 'airEconomy',
        },
        { grade, cityTier, category: 'entertainment', limitAmount: 300, unit: 'perPerson' },
      ]),
    ),
    'city-standards': ['G1', 'G2'].map((grade, rank) => ({
      city: { en: 'Tokyo', zh: '东京' },
      grade,
      category: 'hotel',
      limitAmount: 1100 + 200 * rank,
    })),
    'exchange-rates': [
      { currency: 'USD', from: `${year}-01-01`, rate: 7.1 },
      { currency: 'JPY', from: `${year}-01-01`, rate: 0.048 },
    ],
    chains: [
      { requestType: 'trip', order: 1, approverRole: 'manager' },
      { requestType: 'trip', order: 2, approverRole: 'deptHead', amountOver: 10000 },
      { requestType: 'expense', order: 1, approverRole: 'manager' },
      { requestType: 'expense', order: 2, approverRole: 'executive', amountOver: 50000 },
      { requestType: 'expense', order: 3, approverRole: 'finance' },
      { requestType: 'leave', order: 1, approverRole: 'manager' },
    ],
    'leave-types': [
      {
        name: annualLeave.en,
        nameZh: annualLeave.zh,
        annualDays: 10,
        allowHalfDay: 'yes',
        requiresAttachment: 'no',
      },
      { name: 'Sick leave', nameZh: '病假', annualDays: 15, allowHalfDay: 'yes', requiresAttachment: 'yes' },
    ],
    'leave-balances': [{ employee: 'E004', leaveType: annualLeave, year, entitled: 12, used: 1.5 }],
    holidays: [{ date: `${year}-01-01`, name: { en: "New Year's Day", zh: '元旦' }, kind: 'holiday' }],
    payslips: [
      { ...payslip, label: { en: 'Base salary', zh: '基本工资' }, kind: 'earning', amount: 12000 },
      { ...payslip, label: { en: 'Income tax', zh: '个人所得税' }, kind: 'deduction', amount: 210.5 },
    ],
    'indicator-values': [
      { indicator: 'revenue', period: `${year}-01`, value: 4800000 },
      { indicator: 'onTimeDelivery', period: `${year}-01`, value: 96.5 },
    ],
    'indicator-access': [{ indicator: 'netProfit', audience: 'analysts' }],
  };
}
