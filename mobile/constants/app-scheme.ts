/** Links that start with `expenseapproval://` open the phone app. */
export const appScheme = 'expenseapproval';
