"""Word lists and number ranges from which demo players are generated."""

FIRST_NAMES = """
    Aaliyah Aiden Amara Andre Anika Ari Beatriz Ben Caleb Camila Chloe Connor Darius Diego Elena Eli
    Emeka Esther Ethan Farah Felix Gabe Hana Imani Isaac Jada Jalen Jasmine Javier Jin José Kai
    Layla Leo Liam Logan Lucía Malik Mateo Mei Miles Naomi Nia Noah Omar Owen Quinn Ravi Riley Rosa
    Ruby Sam Sana Sofia Tariq Tessa Tyler Wyatt Xavier Yara Zoë
"""
LAST_INITIALS = "ABCDFGHJKLMNOPRSTVWY"
TAG_PREFIXES = """
    aero ash blink byte cinder clutch cobalt drift echo ember flick frost ghost glitch hex iron jade
    lunar mint neon nova onyx pixel quick rift rogue solar static storm turbo vapor zero
"""
TAG_SUFFIXES = """
    ace blade bolt byte crow dash fang fox hawk lotus lynx moth otter peek ping pulse rush scope
    shift shot spark step viper wave wolf
"""

BIOS = [
    "",
    "Captain of my school's team. I review every loss the same night.",
    "Looking for a program where I can study computer science and compete.",
    "Two-time state qualifier. I keep comms calm and show up early.",
    "I started our school's esports club, which now has 40 members.",
    "Former soccer player. I train aim for 30 minutes before every session.",
    "Happy to fill any role. I want to major in sports management.",
    "Honor roll student, and the one who makes the strategy slides.",
]

STATE_WEIGHTS = {
    "CA": 12, "TX": 10, "FL": 6, "NY": 6, "OH": 6, "IL": 4, "PA": 4, "GA": 4, "MI": 4, "NC": 3,
    "NJ": 3, "VA": 3, "WA": 3, "AZ": 2, "CO": 2, "IN": 2, "MA": 2, "MN": 2, "MO": 2, "TN": 2,
    "HI": 1, "KS": 1, "NM": 1, "OR": 1, "PR": 1, "UT": 1,
}  # fmt: skip

# A game that is not listed has weight 1.
GAME_WEIGHTS = {"Valorant": 9, "Rocket League": 5, "League of Legends": 5, "Overwatch": 3}

# A stat's value at the lowest and at the highest tier. Integer bounds give an integer value.
STAT_RANGES: dict[str, tuple[float, float]] = {
    "ACS": (150, 285),
    "ADR": (70, 165),
    "Assists per game": (0.3, 0.95),
    "Average damage": (250, 1150),
    "Average placement": (48, 9),
    "Best placing": (65, 2),
    "CS per minute": (4.5, 9.2),
    "Damage blocked per 10": (6000, 21000),
    "Damage per 10": (5200, 12400),
    "Deaths per 10": (9.5, 4.8),
    "Eliminations per 10": (11.0, 24.0),
    "FACEIT Elo": (600, 2900),
    "GSP": (4_000_000, 14_500_000),
    "Goals per game": (0.5, 1.45),
    "Headshot %": (13, 36),
    "Hill time": (35, 95),
    "K/D": (0.75, 1.5),
    "KAST %": (61, 78),
    "KDA": (1.8, 4.9),
    "KOST %": (48, 72),
    "Kill participation %": (42, 68),
    "Kills per round": (0.5, 1.05),
    "League Points": (2000, 64000),
    "MMR (2v2)": (300, 1950),
    "MMR (3v3)": (280, 1880),
    "Power Ranking points": (20, 9000),
    "Premier rating": (3000, 31000),
    "Ranked points": (1000, 24000),
    "Saves per game": (0.7, 1.9),
    "Set win %": (32, 78),
    "Skill Rating": (500, 13000),
    "Vision score": (14, 46),
    "Win %": (46, 62),
}
