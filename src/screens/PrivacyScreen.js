import { Button } from "@/components/Button";
import { DetailRow } from "@/components/DetailRow";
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
    icon: "volume-high",
    title: "Guzheng sound",
    description: "Edited from a recording by Pufermufin (Freesound 396868), released under CC0.",
  },
  {
    icon: "musical-notes",
    title: "Scores",
    description:
      "Public-domain melodies, with our arrangements and studies under CC0. Each score names its source and licence.",
  },
  {
    icon: "library",
    title: "Melody references",
    description:
      "Anthology of Chinese Folk Songs, jianpu-db, Guqin-Dataset, the Mutopia Project, Open Hymnal and Sparks Notation.",
  },
  {
    icon: "school",
    title: "How they were made",
    description:
      "An AI model transcribed and arranged Yanzhu’s own scores, and wrote and drew its technique lessons. No guzheng teacher has reviewed them.",
  },
  {
    icon: "text",
    title: "Typefaces",
    description:
      "Nunito, © 2014 The Nunito Project Authors, and Ma Shan Zheng, © 2018 The Ma Shan Zheng Project Authors. Both are under the SIL Open Font License 1.1.",
  },
  { icon: "shapes", title: "Icons", description: "Ionicons, © Ionic, under the MIT License." },
  {
    icon: "code-slash",
    title: "Open-source software",
    description:
      "Built with React Native, Expo, React Native Audio API, Redux Toolkit, SQLite and other open-source libraries, each under its own licence.",
  },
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
          <DetailRow key={credit.title} tone="info" {...credit} />
        ))}
      </MenuList>
    </Screen>
  );
}
