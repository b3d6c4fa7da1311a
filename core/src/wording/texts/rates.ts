import { defineTexts } from './define';

/** A claim line's exchange rate and guests. */
export const rates = defineTexts({
  en: {
    people: { one: '%{count} person', other: '%{count} people' },
    companyRate: 'Company rate from %{day}',
    ownRate: 'Rate entered by the applicant',
    charged: 'Charged to the card',
    noCompanyRate: 'No company rate for this day',
    useCompanyRate: 'Use the company rate, %{rate}',
    enterCharged: 'Enter what my card was charged',
    enterRate: 'Use an exchange rate instead',
    impliedRate: 'That is a rate of %{rate}',
    includingYou: 'Including you',
    guests: 'Guests',
    guestsPlaceholder: 'Their names and company, and the occasion',
  },
  zh: {
    people: '%{count} 人',
    companyRate: '公司汇率（%{day}起）',
    ownRate: '申请人填写的汇率',
    charged: '按刷卡入账金额',
    noCompanyRate: '当天没有公司汇率',
    useCompanyRate: '使用公司汇率 %{rate}',
    enterCharged: '改填刷卡入账金额',
    enterRate: '改按汇率折算',
    impliedRate: '相当于汇率 %{rate}',
    includingYou: '含本人',
    guests: '招待对象',
    guestsPlaceholder: '客人姓名、单位及事由',
  },
});
