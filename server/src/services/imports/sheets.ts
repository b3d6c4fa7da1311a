/**
 * The import files and their columns. Other spellings of a name are separated by spaces, and the first
 * Chinese one is what the template writes.
 */
import type { EmployeeRole, Office } from '@expense-approval/core/contracts/vocabulary';
import { type CellReader, code, currency, email, reference, text, timeZone, yesOrNo } from './cells/readers';
import { day, month, period, time } from './cells/dates';
import { bare, spellings } from './spelling';
import * as values from './cells/values';

export interface Column<Value> {
  spellings: string;
  read: CellReader<Value>;
  /** A file must have its `essential` columns. It needs the `required` ones only to add rows. */
  need: 'essential' | 'required' | 'optional';
  /** What an empty cell means. Without this, it is a problem. */
  empty?: Value;
  /** An empty cell leaves a stored value alone, and `empty` is only for a new record. */
  blankKeeps?: boolean;
}

export type Columns = Record<string, Column<unknown>>;

function essential<Value>(read: CellReader<Value>, spellings: string): Column<Value> {
  return { read, spellings, need: 'essential' };
}

function required<Value>(read: CellReader<Value>, spellings: string): Column<Value> {
  return { read, spellings, need: 'required' };
}

function defaulting<Value>(read: CellReader<Value>, spellings: string, empty: NoInfer<Value>): Column<Value> {
  return { read, spellings, need: 'optional', empty };
}

function optional<Value>(read: CellReader<Value>, spellings: string): Column<Value | null> {
  return defaulting<Value | null>(read, spellings, null);
}

const employeeCode = 'employeeCode employeeId employeeNo employeeNumber 工号 员工工号 员工编号 员工编码';
const employee = essential(reference, `${employeeCode} 员工`);
const indicator = essential(values.indicator, 'indicatorCode 指标 指标编码 指标代码');
const grade = '职级 级别 等级';
const nameZh = optional(text, 'chineseName 中文名 中文名称');
const tier = '城市等级 城市级别 城市类别';
const category = essential(values.category, '类别 费用类别 费用类型');
const limitAmount = required(values.amount, 'limit 限额 上限 标准 标准金额 金额');

export const sheets = {
  organisation: {
    code: essential(code, 'organisationCode companyCode 编码 代码 编号 组织编码 公司编码 公司代码'),
    name: required(text, 'organisationName companyName 名称 组织名称 公司名称'),
    industry: required(text, '行业 所属行业'),
    baseCurrency: required(currency, 'currency 本位币 本币 币种 货币'),
    timeZone: required(timeZone, '时区'),
  },
  departments: {
    code: essential(code, 'departmentCode 编码 代码 编号 部门编码 部门代码 部门编号'),
    name: required(text, 'departmentName 名称 部门名称'),
    parent: optional(reference, 'parentDepartment 上级部门 上级'),
    costCentre: required(code, 'costCenter 成本中心'),
    head: optional(reference, 'departmentHead 负责人 部门负责人 部门主管'),
  },
  employees: {
    code: essential(code, `${employeeCode} 编码 代码 编号`),
    name: required(text, 'fullName employeeName 姓名 名称 员工姓名'),
    email: required(email, 'emailAddress 邮箱 电子邮箱 电子邮件 邮件 工作邮箱'),
    department: required(reference, 'dept departmentCode 部门 所属部门 部门编码'),
    grade: required(code, grade),
    manager: optional(reference, 'lineManager reportsTo 直属上级 上级 直接上级 主管 直属主管 经理'),
    roles: defaulting<EmployeeRole[]>(values.roles, 'role 角色', ['employee']),
    approvesAs: defaulting<Office[]>(values.offices, '审批身份 审批角色 审批职能', []),
    active: {
      ...defaulting(yesOrNo('active 在职', 'inactive 离职'), 'status 是否在职 在职 在职状态 状态 启用', true),
      // A blank must never reopen a leaver's account.
      blankKeeps: true,
    },
  },
  cities: {
    name: essential(text, 'city cityName 名称 城市 城市名称'),
    nameZh,
    tier: required(values.tier, `cityTier ${tier} 等级 级别`),
  },
  standards: {
    grade: essential(code, grade),
    cityTier: essential(values.tier, `tier ${tier}`),
    category,
    limitAmount,
    unit: required(values.unit, '单位'),
    transportClass: optional(values.transportClass, '交通等级 舱位 舱位等级 座位等级'),
  },
  'city-standards': {
    city: essential(reference, 'cityName 城市 城市名称'),
    grade: essential(code, grade),
    category,
    limitAmount,
  },
  'exchange-rates': {
    currency: essential(currency, 'currencyCode 币种 货币 币别 外币 货币代码'),
    from: essential(day, 'date validFrom effectiveDate 生效日期 日期 起始日期 开始日期'),
    rate: essential(values.rate, 'exchangeRate fxRate 汇率 记账汇率 折算汇率'),
  },
  chains: {
    requestType: essential(values.requestType, 'type 申请类型 类型 单据类型'),
    order: essential(values.stepOrder, 'step 顺序 序号 步骤'),
    approverRole: essential(values.approverRole, 'approver role 审批角色 审批人 角色'),
    amountOver: optional(values.amountOrZero, 'threshold 起批金额 金额门槛 金额阈值 金额超过 超过金额'),
  },
  'leave-types': {
    name: essential(text, 'leaveType 名称 假期类型 假期名称'),
    nameZh,
    annualDays: required(values.days, '年度天数 每年天数 天数'),
    allowHalfDay: required(yesOrNo(), '允许半天 是否允许半天 可请半天'),
    requiresAttachment: required(yesOrNo(), '需要附件 是否需要附件 需附件'),
  },
  'leave-balances': {
    employee,
    leaveType: essential(reference, 'type 假期类型 类型 请假类型 假别'),
    year: essential(values.year, '年份 年 年度'),
    entitled: required(values.days, '应享天数 额度 应享 应休天数'),
    used: required(values.days, '已用天数 已用 已休 已休天数'),
  },
  holidays: {
    date: essential(day, '日期'),
    name: required(text, 'holiday 名称 节日 节日名称 假日名称'),
    kind: defaulting(values.holidayKind, 'type 类型 类别', 'holiday'),
  },
  payslips: {
    employee,
    period: essential(month, 'month 月份 期间 工资月份'),
    publishedAt: essential(time, 'published 发布时间 发布日期 发放日期'),
    label: essential(text, 'item 项目 名称 工资项 工资项目'),
    // A row that gives a total may have no kind.
    kind: { ...optional(values.payKind, 'type 类型 类别'), need: 'essential' as const },
    amount: essential(values.amountOrZero, '金额'),
  },
  'indicator-values': {
    indicator,
    period: essential(period, '期间 周期'),
    value: essential(values.indicatorValue, '数值 值 指标值'),
  },
  'indicator-access': {
    indicator,
    audience: essential(values.audience, 'visibleTo 可见范围 范围 权限'),
  },
};

export type SheetName = keyof typeof sheets;
export const sheetNames = Object.keys(sheets) as SheetName[];

type ValuesIn<Columns> = { [Key in keyof Columns]: Columns[Key] extends Column<infer Value> ? Value : never };
export type Values<Name extends SheetName> = ValuesIn<(typeof sheets)[Name]>;

/** In these, a column that is not read may hold a threshold or a limit, so it stops the import. */
export const policySheets: readonly SheetName[] = ['standards', 'city-standards', 'exchange-rates', 'chains'];

export const sheetSpellings: Record<SheetName, string> = {
  organisation: 'organization organisations company 公司 组织 企业 组织信息 公司信息',
  departments: 'department 部门 部门表',
  employees: 'employee staff 员工 员工表 人员 员工名单 花名册 员工花名册',
  cities: 'city 城市 城市表',
  standards: 'standard spendingStandards 差旅标准 标准 费用标准 报销标准',
  'city-standards': 'cityStandard 城市标准 城市差旅标准',
  'exchange-rates': 'exchangeRate fxRates rates 汇率 汇率表 公司汇率',
  chains: 'chain approvalChains 审批链 审批流程 审批流',
  'leave-types': 'leaveType 假期类型 请假类型',
  'leave-balances': 'leaveBalance 假期余额 假期额度',
  holidays: 'holiday 节假日 假日',
  payslips: 'payslip 工资单 工资条',
  'indicator-values': 'indicatorValue indicators 指标值 指标 指标数据',
  'indicator-access': '指标权限 指标可见范围',
};

const sheetMeant = spellings(sheetSpellings);

/** What a file or worksheet of this name holds. A number or date before or after the name is ignored. */
export function sheetNamed(name: string): SheetName | undefined {
  return sheetMeant(bare(name).replace(/^\d[\d年月日度份]*|\d[\d年月日度份q]*$/g, ''));
}
