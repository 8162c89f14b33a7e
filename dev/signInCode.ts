export interface SignInCode {
  email: string;
  code: string;
}
