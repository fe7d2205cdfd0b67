import { useMutation } from "@tanstack/react-query";
import { Row, RowGroup, SectionLabel } from "@/components/kit";
import { useAccounts } from "@/contexts/AccountContext";
import { useDevice } from "@/contexts/DeviceContext";
import type { SignInReply } from "@/records/api";
import { devApi } from "./devApi";

const LOGINS = [
  { icon: "sparkles-outline", title: "New owner", detail: "A fresh trial, with no pool yet", login: { tier: "trial" } },
  {
    icon: "person-outline",
    title: "Free owner",
    detail: "The trial is over",
    login: { tier: "free", email: "free@example.com" },
  },
  {
    icon: "star-outline",
    title: "Paid owner",
    detail: "A season of three pools and a hot tub",
    login: { tier: "paid", email: "paid@example.com", demo: true },
  },
] as const;

export function TestLogins() {
  const accounts = useAccounts();
  const { locale, newId } = useDevice();
  const signIn = useMutation({
    async mutationFn(login: (typeof LOGINS)[number]["login"]) {
      const request = { email: `new-${newId().slice(0, 8)}@example.com`, timeZone: locale.timeZone(), ...login };
      await accounts.signIn((await devApi.post<SignInReply>("/dev/login", request)).data);
    },
  });

  return (
    <>
      <SectionLabel>Test logins</SectionLabel>
      <RowGroup>
        {LOGINS.map(({ login, ...row }) => (
          <Row key={row.title} {...row} disabled={signIn.isPending} onPress={() => signIn.mutate(login)} />
        ))}
      </RowGroup>
    </>
  );
}
