import { Disc, Hero, Inline, Panel, Screen, Text, TopBar } from "@/components/kit";

const PROMISES = [
  {
    icon: "albums-outline",
    title: "What we keep",
    text: "Your email, time zone and what you log: pools, tests, plans, notes, photos and coach messages. They are on this phone and on our server, so a new phone finds them.",
  },
  {
    icon: "chatbubble-ellipses-outline",
    title: "The coach and photos",
    text: "Bob answers, and photos are checked, on our own server. Nothing goes to an outside AI company. A photo’s location is removed before it leaves this phone.",
  },
  {
    icon: "location-outline",
    title: "Where your pool is",
    text: "It is optional, and used only for weather. Our server asks a weather service about your area, postcode or town, and never says who is asking.",
  },
  {
    icon: "bug-outline",
    title: "Crash reports",
    text: "If the app crashes, Sentry is told where in the code it happened and on what kind of phone. A report holds no reading, name, place or text of yours.",
  },
  {
    icon: "download-outline",
    title: "It stays yours",
    text: "Export your records at any time, on any plan. Deleting your account removes everything from this phone and our server at once, and from backups within 30 days.",
  },
] as const;

export function PrivacyScreen() {
  return (
    <Screen header={<TopBar title="Privacy" />}>
      <Hero>
        <Text variant="title">Your pool data is never sold.</Text>
        <Text>There are no ads and no trackers.</Text>
      </Hero>
      {PROMISES.map(({ icon, title, text }) => (
        <Panel key={title}>
          <Inline gap="md">
            <Disc icon={icon} tint="link" />
            <Text variant="label" role="heading" aria-level={2}>
              {title}
            </Text>
          </Inline>
          <Text>{text}</Text>
        </Panel>
      ))}
    </Screen>
  );
}
