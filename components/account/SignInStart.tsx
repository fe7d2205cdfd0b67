import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { object } from "yup";
import { Button, FormField, Inline, Notice, Stack, Text } from "@/components/kit";
import { useSignIn, useSignInMail, useSignInProviders } from "@/hooks/useSignIn";
import { emailAddress } from "@/records/signIn";
import { failureText } from "@/services/apiClient";
import { WelcomeWords } from "./WelcomeWords";

const resolver = yupResolver(object({ email: emailAddress() }));

const PROVIDER_NAMES = { apple: "Apple", google: "Google" };

interface SignInStartProps {
  email: string;
  onMailSent(email: string): void;
}

export function SignInStart({ email, onMailSent }: SignInStartProps) {
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { email } });
  const mail = useSignInMail();
  const send = handleSubmit((form) =>
    mail.mutate(form.email, {
      onSuccess: () => onMailSent(form.email),
      onError: (error) => setError("email", { message: failureText(error) }),
    }),
  );

  return (
    <>
      <WelcomeWords title={"Know exactly\nwhat to pour."}>
        Enter a water test. Get the steps in order, measured in the jugs and cups you own.
      </WelcomeWords>
      <Stack>
        <FormField
          control={control}
          name="email"
          label="Email"
          hideLabel
          icon="mail-outline"
          keypad="email"
          placeholder="you@example.com"
          returnKeyType="send"
          onSubmitEditing={() => send()}
        />
        <Button label="Email me a sign-in link" busy={mail.isPending} onPress={() => send()} />
        <PlatformButtons />
      </Stack>
      <Text variant="hint" center>
        {"One pool is free. No card needed.\nYour pool data is never sold."}
      </Text>
    </>
  );
}

function PlatformButtons() {
  const providers = useSignInProviders();
  const signIn = useSignIn();
  return (
    <>
      <Inline>
        {providers.map((provider) => (
          <Button
            key={provider}
            label={PROVIDER_NAMES[provider]}
            aria-label={`Sign in with ${PROVIDER_NAMES[provider]}`}
            icon={`logo-${provider}`}
            variant="outline"
            grow
            busy={signIn.isPending && signIn.variables === provider}
            onPress={() => signIn.mutate(provider)}
          />
        ))}
      </Inline>
      {signIn.error && <Notice tint="act" title="Couldn’t sign you in" detail={failureText(signIn.error)} />}
    </>
  );
}
