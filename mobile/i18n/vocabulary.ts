import { defineTexts } from './texts';

export const vocabulary = defineTexts({
  en: {
    requestType: {
      trip: 'Trip',
      expense: 'Expense',
      leave: 'Leave',
    },
    status: {
      draft: 'Draft',
      pending: 'Pending',
      returned: 'Returned',
      approved: 'Approved',
      rejected: 'Rejected',
      withdrawn: 'Withdrawn',
    },
    action: {
      submit: 'Submit',
      withdraw: 'Withdraw',
      approve: 'Approve',
      reject: 'Reject',
      return: 'Return',
    },
    approverRole: {
      manager: 'Manager',
      deptHead: 'Department head',
      finance: 'Finance',
      hr: 'HR',
    },
    employeeRole: {
      employee: 'Employee',
      approver: 'Approver',
      analyst: 'Analyst',
      admin: 'Administrator',
    },
    category: {
      hotel: 'Hotel',
      transport: 'Transport',
      meal: 'Meals',
      other: 'Other',
      entertainment: 'Entertainment',
    },
    unit: {
      perNight: 'per night',
      perDay: 'per day',
      perTrip: 'per trip',
    },
    transportClass: {
      coach: 'Coach',
      railSecond: 'Rail, second class',
      airEconomy: 'Air, economy',
      railFirst: 'Rail, first class',
      airPremium: 'Air, premium economy',
      railBusiness: 'Rail, business class',
      airBusiness: 'Air, business class',
      airFirst: 'Air, first class',
    },
    half: {
      full: 'Full day',
      am: 'Morning',
      pm: 'Afternoon',
    },
    language: {
      en: 'English',
      zh: '中文',
    },
  },
  zh: {
    requestType: {
      trip: '出差',
      expense: '报销',
      leave: '请假',
    },
    status: {
      draft: '草稿',
      pending: '审批中',
      returned: '已退回',
      approved: '已通过',
      rejected: '已驳回',
      withdrawn: '已撤回',
    },
    action: {
      submit: '提交',
      withdraw: '撤回',
      approve: '同意',
      reject: '驳回',
      return: '退回',
    },
    approverRole: {
      manager: '直属上级',
      deptHead: '部门负责人',
      finance: '财务',
      hr: '人事',
    },
    employeeRole: {
      employee: '员工',
      approver: '审批人',
      analyst: '分析员',
      admin: '管理员',
    },
    category: {
      hotel: '住宿',
      transport: '交通',
      meal: '餐费',
      other: '其他',
      entertainment: '业务招待',
    },
    unit: {
      perNight: '每晚',
      perDay: '每天',
      perTrip: '每次出差',
    },
    transportClass: {
      coach: '长途汽车',
      railSecond: '火车二等座',
      airEconomy: '飞机经济舱',
      railFirst: '火车一等座',
      airPremium: '飞机超级经济舱',
      railBusiness: '火车商务座',
      airBusiness: '飞机公务舱',
      airFirst: '飞机头等舱',
    },
    half: {
      full: '全天',
      am: '上午',
      pm: '下午',
    },
    language: {
      en: 'English',
      zh: '中文',
    },
  },
});
