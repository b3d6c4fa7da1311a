/** The kinds of value in import files, with the other words that people write for them. */
import type { Audience } from '@expense-approval/core/contracts/dashboards';
import type {
  ApproverRole,
  Category,
  EmployeeRole,
  RequestType,
  TransportClass,
  Unit,
} from '@expense-approval/core/contracts/vocabulary';
import { indicatorLibrary } from '@expense-approval/core/indicators/library';
import { limits } from '@expense-approval/core/limits';
import { number } from './numbers';
import { type CellReader, Unreadable, choice, choices } from './readers';
import { spellings } from '../spelling';

const money = { places: limits.amountPlaces, most: limits.amount - 0.01, measure: 'money' } as const;

export const amount = number({ ...money, least: 0.01 });
export const amountOrZero = number({ ...money, least: 0 });
export const days = number({
  places: 2,
  least: 0,
  most: limits.spanDays,
  measure: 'days',
  suffix: /\s*(?:天|days?)$/i,
});
export const year = number({ places: 0, least: 1970, most: 2199, suffix: /年度?$/ });
export const stepOrder = number({ places: 0, least: 1, most: 1000 });
export const indicatorValue = number({
  places: 15,
  least: -1e15,
  most: 1e15,
  measure: 'indicator',
  suffix: /\s*[%％]$/,
});

const rateNumber = number({ places: limits.ratePlaces, least: 0, most: limits.rate - 1, measure: 'rate' });

export const rate: CellReader<number> = Object.assign(
  (cell: string) => {
    // 7,125 is far more likely 7.125 than seven thousand.
    if (/[,，]/.test(cell))
      return new Unreadable('has a comma; write a rate with a decimal point and no thousands separator');
    const value = rateNumber(cell);
    return value === 0 ? new Unreadable('must be more than 0') : value;
  },
  { measure: rateNumber.measure },
);

const tierName = choice({
  1: '1.0 tier1 T1 一线 一类 一线城市',
  2: '2.0 tier2 T2 二线 二类 二线城市',
  3: '3.0 tier3 T3 三线 三类 三线城市',
} as Record<string, string>);

export const tier: CellReader<number> = (cell) => {
  const name = tierName(cell);
  return name instanceof Unreadable ? name : Number(name);
};

const indicatorMeant = spellings(Object.fromEntries(indicatorLibrary.map(({ code }) => [code, ''])));

export const indicator: CellReader<string> = (cell) =>
  indicatorMeant(cell) ?? new Unreadable('is not the code of an indicator in the library');

export const audience = choice<Audience>({
  everyone: 'all 所有人 全员 全体员工',
  analysts: 'analyst 分析员 分析师 仅分析员',
});

export const roles = choices<EmployeeRole>({
  employee: '员工 普通员工',
  approver: '审批人 审批',
  analyst: '分析员 分析师',
  admin: 'administrator 管理员',
});

const officeWords = {
  finance: '财务',
  hr: 'humanResources 人事 人力 人力资源',
  executive: 'exec CEO CFO 高管 公司领导 总经理 财务总监',
};

export const offices = choices(officeWords);

export const approverRole = choice<ApproverRole>({
  manager: 'lineManager 直属上级 上级 直接上级 主管 直属主管 经理',
  deptHead: 'departmentHead 部门负责人 部门主管 部门经理',
  ...officeWords,
});

export const requestType = choice<RequestType>({
  trip: 'trips travel 出差 差旅 出差申请',
  expense: 'expenses claim claims 报销 费用 费用报销',
  leave: '请假 休假 请假申请',
});

export const category = choice<Category>({
  hotel: 'hotels 住宿 住宿费 酒店',
  transport: '交通 交通费',
  meal: 'meals 餐饮 餐费 餐饮费 伙食 伙食费',
  other: '其他 其它 杂费',
  entertainment: '招待 招待费 业务招待 业务招待费',
});

export const unit = choice<Unit>({
  perNight: 'night 每晚 晚 元/晚',
  perDay: 'day 每天 每日 天 元/天',
  perTrip: 'trip 每次 次 每趟 每次出差 元/次',
  perPerson: 'person perHead 每人 人均 人 元/人',
});

export const transportClass = choice<TransportClass>({
  coach: '大巴 长途汽车 汽车',
  railSecond: '二等座 高铁二等座 火车二等座',
  airEconomy: 'economy 经济舱 飞机经济舱',
  railFirst: '一等座 高铁一等座 火车一等座',
  airPremium: 'premiumEconomy 超级经济舱 高端经济舱',
  railBusiness: '商务座 高铁商务座 火车商务座',
  airBusiness: '商务舱 公务舱 飞机商务舱 飞机公务舱',
  airFirst: '头等舱 飞机头等舱',
});

export const holidayKind = choice({
  holiday: '假日 节假日 假期 放假 休息日 休',
  workday: 'workingDay 工作日 补班 调休上班 上班 班',
});

export const payKind = choice({
  earning: 'earnings 收入 应发 应发项',
  deduction: 'deductions 扣除 扣款 应扣 扣除项',
  total: 'totals subtotal net 合计 小计 实发',
});
