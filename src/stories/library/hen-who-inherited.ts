import type { Story } from '../story';

export const henWhoInherited: Story = {
  id: 'hen-who-inherited',
  title: 'The Hen Who Inherited',
  subjects: ['dinosaur', 'hen', 'chicken', 'fox', 'farm', 'animal', 'bird', 'funny', 'silly'],
  music: 'music-adventure',
  cast: {
    Narrator: { pitch: 1.1, rate: 1 },
    Doreen: { pitch: 1.6, rate: 1.12 },
    Lawyer: { pitch: 0.9, rate: 0.85 },
    Fox: { pitch: 0.7, rate: 1.03 },
  },
  lines: [
    [
      'Narrator',
      'talking',
      'One afternoon, a very old tortoise with a briefcase walked into a farmyard and asked for a hen called Doreen.',
    ],
    [
      'Lawyer',
      'sorry',
      'Madam, I am a lawyer, and I bring sad news. Your aunt, the Tyrannosaurus, has passed away.',
    ],
    ['Doreen', 'surprised', 'Oh no! When?'],
    ['Lawyer', 'calm', 'Sixty-six million years ago. I came as quickly as I could.'],
    [
      'Lawyer',
      'talking',
      'Birds are all that is left of the dinosaur family, and you have her feet. She has left you everything. First, her swamp.',
    ],
    ['Doreen', 'curious', 'Can I eat it?'],
    [
      'Lawyer',
      'calm',
      'No, madam. It is now an airport. Second, her title. You are Queen of the Tyrant Lizards, and Terror of All That Walks.',
    ],
    ['Doreen', 'curious', 'Can I eat it?'],
    [
      'Lawyer',
      'grumpy',
      'It is more for putting on envelopes. Third, her piano. It is as good as new. She could never reach the keys.',
    ],
    [
      'Narrator',
      'curious',
      'Last of all, he brought out a tiny stone box. Inside was something like a glowing grain of corn. It made the puddles tremble.',
    ],
    [
      'Lawyer',
      'whispering',
      'This is her final roar. She was just about to use it when she noticed something in the sky.',
    ],
    [
      'Lawyer',
      'proud',
      'It is the only one in the world, and it is priceless. Now, let me find the receipt. And before you ask, madam, you cannot.',
    ],
    ['Narrator', 'cheeky', 'He looked up from his briefcase. The box was empty.'],
    ['Doreen', 'shy', 'Cannot what?'],
    [
      'Narrator',
      'calm',
      'The tortoise set off home in disgust. By midnight, he had almost reached the other side of the bucket.',
    ],
    [
      'Narrator',
      'whispering',
      'So he was there to see a long, thin shadow slide under the gate. It was a fox.',
    ],
    ['Fox', 'cheeky', "Good evening, ladies. Please don't get up. I've only popped in for a bite."],
    [
      'Narrator',
      'scared',
      'Eleven hens flew into the rafters. Doreen stayed where she was. She had been feeling rather full since teatime.',
    ],
    ['Fox', 'curious', 'And who might you be, my little dumpling?'],
    ['Doreen', 'worried', "I'm the Terror of All That Walks. Sorry, I think I've got hiccups."],
    ['Fox', 'laughing', 'How sweet. Any last words?'],
    ['Narrator', 'whispering', 'Doreen opened her beak.'],
    [
      'Narrator',
      'amazed',
      'They heard it in the village. They heard it in Portugal. The pond got up and left.',
    ],
    ['Narrator', 'proud', 'Far away in the city museum, a huge old skeleton looked quietly proud.'],
    ['Doreen', 'shy', 'Pardon me.'],
    [
      'Narrator',
      'surprised',
      'The fox was still standing in exactly the same place. His fur was in the next field.',
    ],
    [
      'Narrator',
      'curious',
      'Doreen looked him up and down, all pink and plucked and shivering. And deep inside her, something very ancient stirred.',
    ],
    ['Narrator', 'whispering', 'She turned to her lawyer.'],
    ['Doreen', 'cheeky', 'Can I eat it?'],
  ],
};
