import {VOICE_TRIGGERS} from '../domain/cues';
import {CHARACTERS} from '../domain/models';
import type {VoiceTrigger} from '../domain/cues';
import type {Character} from '../domain/models';

export interface VoiceLine {
  character: Character;
  trigger: VoiceTrigger;
  file: string;
  text: string;
}

// The speaker is the Shadow, behind the runner. `win` and `loss` are the
// runner's outcome. Run `npm run generate:audio` after changing a text.
const LINE_TEXTS: Record<Character, Record<VoiceTrigger, string[]>> = {
  coach: {
    start: [
      'Here we go. Stand tall and find your pace.',
      'Time to work. Show me what you have learned.',
      "Settle into your stride. I'll be right behind you.",
    ],
    near30: [
      'I am closing in. Pick up the pace.',
      'Your lead is getting short. Quick, light steps.',
      'I can see you slowing down. Use your arms.',
    ],
    near10: [
      'I am right behind you. Push now!',
      'This is the moment. Drive your knees!',
      'Do not let me pass. Go!',
    ],
    ahead100: [
      "Good. You're a long way ahead of me.",
      'You are well clear of me. Keep it under control.',
    ],
    halfway: [
      'Halfway. Relax your shoulders and keep working.',
      "You're halfway there. Finish what you started.",
    ],
    win: [
      'You win. That is what training is for.',
      'That is how you race. Very well done.',
      'Good race. Now walk it off and get some water.',
    ],
    loss: [
      'I caught you this time. Get some rest.',
      'This one is mine. Learn from it.',
      'I win today. The work still counts.',
    ],
  },
  friend: {
    start: [
      'Here we go! I love running with you.',
      'After you! I will try my best to keep up.',
      'There you are! This is going to be great.',
    ],
    near30: [
      "I'm getting closer. I believe in you!",
      'I can see you up there. Keep going!',
      "Just so you know, I'm catching up!",
    ],
    near10: [
      "I'm right behind you! Go, go, go!",
      'Please do not let me catch you!',
      'Come on, just a little faster!',
    ],
    ahead100: [
      'You are so fast! I can hardly see you.',
      'You are so far ahead. This is amazing!',
    ],
    halfway: [
      'Halfway there, and you are doing great!',
      "That's halfway already. What a great day!",
    ],
    win: [
      'Congratulations! I am so proud of you.',
      'You won! I never had any doubt.',
      'Well done! I have never been so happy to lose.',
    ],
    loss: [
      'Sorry, I got you! Next time is yours.',
      'I got ahead, but thank you for the race!',
      'I caught you! Can we do this again soon?',
    ],
  },
  rival: {
    start: [
      'Go on, then. I enjoy a good chase.',
      'You really think you can beat me?',
      'Go ahead. I will catch you soon enough.',
    ],
    near30: [
      'Getting tired? I am just getting started.',
      "Don't look back. I'm getting closer.",
      'Is that really the best you can do?',
    ],
    near10: [
      'I can hear you breathing.',
      "Move over. I'm coming through.",
      "I'm right on your heels.",
    ],
    ahead100: [
      'Nice lead. You will pay for it later.',
      'You can run, but this is not over.',
    ],
    halfway: [
      'Only halfway. This is where you fall apart.',
      "We're halfway, and I still feel fresh.",
    ],
    win: [
      'You got lucky. I want another race.',
      "I can't believe I lost to you.",
      'You beat me. It will not happen again.',
    ],
    loss: [
      'I told you I would catch you.',
      'You never had a chance.',
      "And that is how it's done.",
    ],
  },
  calm: {
    start: [
      'Take a deep breath, and begin.',
      'Let us begin. One step at a time.',
      'Find your rhythm. I will follow.',
    ],
    near30: [
      'I am getting closer. Stay with your breath.',
      'I am not far behind. Stay steady.',
      'The space between us is getting smaller.',
    ],
    near10: [
      'I am very close. Move forward now.',
      'I am just behind you. Stay strong.',
      'Almost beside you. Give a little more.',
    ],
    ahead100: [
      'You are far ahead. Enjoy the quiet.',
      'There is plenty of space now. Run easy.',
    ],
    halfway: [
      'Halfway. Let your shoulders drop.',
      'Half of the way is behind you now.',
    ],
    win: [
      'You finished first. Enjoy this moment.',
      'This race belongs to you. Well done.',
      'You have won. Now it is time to rest.',
    ],
    loss: [
      'I have gone ahead. There will be other days.',
      'The race is over. Be kind to yourself.',
      'Today was mine. Tomorrow is a new day.',
    ],
  },
};

export function getVoiceLines(
  character: Character,
  trigger: VoiceTrigger,
): VoiceLine[] {
  return LINE_TEXTS[character][trigger].map((text, index) => ({
    character,
    trigger,
    file: `${character}-${trigger}-${index + 1}.wav`,
    text,
  }));
}

export const VOICE_LINES: VoiceLine[] = CHARACTERS.flatMap(character =>
  VOICE_TRIGGERS.flatMap(trigger => getVoiceLines(character, trigger)),
);
