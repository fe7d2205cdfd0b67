import { string } from "yup";

export const SIGN_IN_CODE_DIGITS = 6;

const BAD_ADDRESS = "Enter a valid email address.";
const BAD_CODE = `Enter the ${SIGN_IN_CODE_DIGITS} digits from the email.`;

export const emailAddress = () =>
  string().typeError(BAD_ADDRESS).trim().lowercase().max(254, BAD_ADDRESS).email(BAD_ADDRESS).required(BAD_ADDRESS);

/** As people type or paste it: "123 456" and "123-456" are both 123456. */
export const signInCode = () =>
  string()
    .typeError(BAD_CODE)
    .transform((code: unknown) => (typeof code === "string" ? code.normalize("NFKC").replace(/[\s-]/g, "") : code))
    .matches(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`), BAD_CODE)
    .required(BAD_CODE);
