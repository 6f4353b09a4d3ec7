/** Sign in with Apple exists only on iOS. */
export const AppleButton = (_props: { onPress(): void }) => null;
