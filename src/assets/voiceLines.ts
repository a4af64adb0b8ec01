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
      'Start smooth. I will be right behind you.',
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
      'That is a strong lead. Hold your form.',
      'You are well clear of me. Keep it under control.',
    ],
    halfway: [
      'Halfway. Relax your shoulders and keep working.',
      'Half the job is done. Now finish strong.',
    ],
    win: [
      'You win. That is what training is for.',
      'You held me off. Excellent work.',
      'Good race. Now walk it off and get some water.',
    ],
    loss: [
      'I got past you. Rest up, and we go again.',
      'This one is mine. Learn from it.',
      'I win today. The work still counts.',
    ],
  },
  friend: {
    start: [
      'Here we go! I love running with you.',
      'You go first. I will try to keep up!',
      'So good to see you. Have a great run!',
    ],
    near30: [
      'I am getting closer. You can do this!',
      'I can see you up there. Keep going!',
      'Just so you know, I am catching up!',
    ],
    near10: [
      'I am right behind you! Go, go, go!',
      'Please do not let me catch you!',
      'Come on, just a little faster!',
    ],
    ahead100: [
      'Look at you go! I can hardly see you.',
      'You are so far ahead. This is amazing!',
    ],
    halfway: [
      'Halfway there, and you are doing great!',
      'We are halfway already. Keep it up!',
    ],
    win: [
      'You did it! I am so proud of you.',
      'You won! I knew you could do it.',
      'What a run! I have never been so happy to lose.',
    ],
    loss: [
      'Sorry, I got you! Next time is yours.',
      'I won this one, but I am still proud of you.',
      'I caught you! Can we do this again soon?',
    ],
  },
  rival: {
    start: [
      'Go on, then. I enjoy a good chase.',
      'You think you are faster than me? Prove it.',
      'Enjoy the lead. It will not last.',
    ],
    near30: [
      'Getting tired? I am just getting started.',
      'I can see you. And I am getting closer.',
      'Is that really the best you can do?',
    ],
    near10: [
      'I can hear you breathing.',
      'Move over. I am coming through.',
      'A few more steps and you are mine.',
    ],
    ahead100: [
      'Nice lead. You will pay for it later.',
      'Fine, run away. This is not over.',
    ],
    halfway: [
      'Only halfway. This is where you slow down.',
      'Halfway. And I still feel fresh.',
    ],
    win: [
      'You got lucky. I want another race.',
      'Fine. You win. Do not get used to it.',
      'You beat me. It will not happen again.',
    ],
    loss: [
      'Got you. Better luck next time.',
      'Too slow. I win this one.',
      'Too easy. Come back when you are ready.',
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
      'I am not far behind. A little faster now.',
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
      'You stayed ahead. Take a moment to enjoy it.',
      'The race is yours. Well done.',
      'You have won. Let your heart slow down.',
    ],
    loss: [
      'I have passed you. There will be other days.',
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
