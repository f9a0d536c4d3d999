import { DetailRow } from "@/components/account/DetailRow";
import { Button } from "@/components/Button";
import { MenuList } from "@/components/MenuList";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Text } from "@/components/Text";
import { useResolveUrl } from "@/hooks/useResolveUrl";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";

const PRIVACY_POINTS = [
  {
    icon: "shield-checkmark",
    title: "No adverts, no tracking",
    description:
      "We share nothing about you with other companies. Card details go straight to our card processor.",
  },
  {
    icon: "mic",
    tone: "danger",
    title: "Sound stays on your phone",
    description: "The tuner listens only while it is open. Nothing is saved or uploaded.",
  },
  {
    icon: "cloud-done",
    tone: "info",
    title: "An account is your choice",
    description:
      "Without one, your records stay on this phone. With one, we back them up until you delete it.",
  },
  {
    icon: "people",
    tone: "accent",
    title: "Parents are in charge",
    description: "Under-16s need a parent to open an account, and to book or pay for a lesson.",
  },
];

const CREDITS = [
  {
    title: "Guzheng sound",
    description: "From a recording by Pufermufin on Freesound, released under CC0.",
  },
  {
    title: "Scores",
    description:
      "Public-domain melodies with Yanzhu’s own arrangements and studies. Each score names its source and licence.",
  },
  {
    title: "Typefaces",
    description: "Nunito and Ma Shan Zheng, under the SIL Open Font License.",
  },
  { title: "Icons", description: "Ionicons, under the MIT License." },
];

export function PrivacyScreen() {
  const { linking } = useServices();
  const resolveUrl = useResolveUrl();
  const showToast = useToast();

  function openPolicy() {
    linking
      .openUrl(resolveUrl("/privacy"))
      .catch(() => showToast("Your browser couldn’t be opened.", "error"));
  }

  return (
    <Screen header={<ScreenHeader title="Privacy and credits" />}>
      <MenuList>
        {PRIVACY_POINTS.map((point) => (
          <DetailRow key={point.title} {...point} />
        ))}
      </MenuList>
      <Button
        label="Read the privacy policy"
        icon="open-outline"
        variant="secondary"
        onPress={openPolicy}
      />
      <Text role="heading" variant="section">
        Credits
      </Text>
      <MenuList>
        {CREDITS.map((credit) => (
          <DetailRow key={credit.title} {...credit} />
        ))}
      </MenuList>
    </Screen>
  );
}
