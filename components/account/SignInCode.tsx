import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { object } from "yup";
import { Button, FormField, Inline, Stack, Text, useToast } from "@/components/kit";
import { useSignIn, useSignInMail } from "@/hooks/useSignIn";
import { SIGN_IN_CODE_DIGITS, signInCode } from "@/records/signIn";
import { failureText } from "@/services/apiClient";
import { WelcomeWords } from "./WelcomeWords";

const resolver = yupResolver(object({ code: signInCode() }));

interface SignInCodeProps {
  email: string;
  onChangeEmail(): void;
}

export function SignInCode({ email, onChangeEmail }: SignInCodeProps) {
  const { control, handleSubmit, setError, reset } = useForm({ resolver, defaultValues: { code: "" } });
  const signIn = useSignIn();
  const mail = useSignInMail();
  const toast = useToast();

  const onError = (error: Error) => setError("code", { message: failureText(error) });
  const submit = handleSubmit(({ code }) => signIn.mutate({ email, code }, { onError }));

  function onSentAgain() {
    reset();
    toast({ message: "A new email is on its way." });
  }

  return (
    <>
      <WelcomeWords title="Check your email">
        We sent a link to <Text variant="label">{email}</Text>. Open it on this phone, or type the code from the same
        email.
      </WelcomeWords>
      <Stack>
        <FormField
          control={control}
          name="code"
          label={`${SIGN_IN_CODE_DIGITS}-digit code`}
          icon="keypad-outline"
          keypad="whole"
          autoComplete="one-time-code"
          onSubmitEditing={() => submit()}
        />
        <Button label="Sign in" busy={signIn.isPending} onPress={() => submit()} />
        <Inline spread wrap>
          <Button label="Change email" variant="link" onPress={onChangeEmail} />
          <Button
            label="Send it again"
            variant="link"
            busy={mail.isPending}
            onPress={() => mail.mutate(email, { onSuccess: onSentAgain, onError })}
          />
        </Inline>
      </Stack>
    </>
  );
}
